/** What the document and image pickers return. Browsers also hand over the File itself. */
export interface PickedFile {
  uri: string;
  file?: Blob;
}
