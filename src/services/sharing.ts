export interface SharingService {
  /** Opens the system share sheet. Resolves when the user cancels, too. */
  shareText(content: { title: string; message: string }): Promise<void>;
  shareFile(file: { uri: string; mimeType: string; title: string }): Promise<void>;
}

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
