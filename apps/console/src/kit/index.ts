export { Button } from './Button';
export { ConfirmButton } from './ConfirmButton';
export { ErrorText } from './ErrorText';
export { Checkbox, Field, Select, TextArea } from './Field';
export { Form, type Typed } from './Form';
export { Loaded } from './Loaded';
export { Badge, Notice, type Tone } from './Notice';
export { Card, Facts, Page, Row } from './Page';
export { PagedTable, Table, type Column } from './Table';
