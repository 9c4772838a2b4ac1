/** The editor's unsaved text. `documentId` names an existing document or the one to create. */
export interface Draft {
  documentId: string;
  title: string;
  body: string;
}
