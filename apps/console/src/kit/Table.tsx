import type { Key, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../api/queries';
import { Button } from './Button';
import { Loaded } from './Loaded';

export interface Column<Item> {
  header: string;
  cell: (item: Item) => ReactNode;
  /** `figure` lines up on the right, and only `prose` wraps. */
  kind?: 'figure' | 'prose';
}

interface Props<Item> {
  /** Names the table for a screen reader. */
  label: string;
  columns: Column<Item>[];
  rowKey: (item: Item) => Key;
  emptyText: string;
}

export function Table<Item>(props: Props<Item> & { items: Item[] }): ReactNode {
  const { label, columns, rowKey, emptyText, items } = props;
  if (items.length === 0) return <p className="empty">{emptyText}</p>;
  return (
    // Focusable, so that the keyboard can scroll a wide table.
    <div className="table" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className={kind}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={rowKey(item)}>
              {columns.map(({ header, kind, cell }) => (
                <td key={header} className={kind}>
                  {cell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function PagedTable<Item>({
  pages,
  ...table
}: Props<Item> & { pages: Pages<Item> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={pages}>
      {(items) => (
        <>
          <Table items={items} {...table} />
          {pages.hasNextPage && (
            <Button busy={pages.isFetchingNextPage} onClick={() => pages.fetchNextPage()}>
              {t('common.more')}
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
