/* The app's colours. */
:root {
  --brand: #315cfd;
  --deep: #1e3fbf;
  --tint: #e7ecff;
  --page: #f1f3f6;
  --card: #ffffff;
  --well: #eceff5;
  --border: #dce0ea;
  --text: #0b0e14;
  --secondary: #4a5163;
  --faint: #626b82;
  --green-tint: #e7f8ef;
  --green-text: #08784a;
  --amber-tint: #fff3dc;
  --amber-text: #7a4a00;
  --red-tint: #fce8e8;
  --red-text: #c4262c;

  color-scheme: light;
  accent-color: var(--deep);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.5 Pretendard,
    'Apple SD Gothic Neo',
    'Malgun Gothic',
    'Noto Sans CJK KR',
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  font-weight: 600;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

a {
  color: var(--deep);
  font-weight: 600;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

img {
  max-width: 100%;
}

progress {
  width: 100%;
  height: 20px;
}

:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
