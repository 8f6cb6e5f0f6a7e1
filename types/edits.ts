import type {
  ChecklistItem,
  Inverter,
  ModuleSpec,
  OrderedRow,
  Photo,
  ReportContent,
  StringMeasurement,
} from './report';

export interface RowByCollection {
  moduleSpecs: ModuleSpec;
  inverters: Inverter;
  checklistItems: ChecklistItem;
  photos: Photo;
  strings: StringMeasurement;
}

export type CollectionName = keyof RowByCollection;
export type RowChanges<Row> = Partial<Omit<Row, keyof OrderedRow>>;

type InsertEdit<Name extends CollectionName> = {
  kind: 'insert';
  collection: Name;
  row: RowByCollection[Name];
};

type UpdateEdit<Name extends CollectionName, Changes = RowChanges<RowByCollection[Name]>> = {
  kind: 'update';
  collection: Name;
  id: string;
  changes: Changes;
};

/**
 * One change to a report's content. The same value updates the query cache (`applyEdits`) and the
 * database (`saveEdits`). Changes that add or delete files have their own storage functions.
 */
export type ReportEdit =
  | { kind: 'update_report'; changes: Partial<ReportContent> }
  | InsertEdit<'moduleSpecs'>
  | InsertEdit<'inverters'>
  | InsertEdit<'checklistItems'>
  | InsertEdit<'strings'>
  | UpdateEdit<'moduleSpecs'>
  | UpdateEdit<'inverters'>
  | UpdateEdit<'checklistItems'>
  | UpdateEdit<'strings'>
  | UpdateEdit<'photos', Pick<Photo, 'caption'>>
  | { kind: 'delete'; collection: 'moduleSpecs' | 'inverters' | 'strings'; id: string };
