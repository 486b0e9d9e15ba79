export type SharedContent = {
  subject: string
  message: string
  /** JPEG files in app storage. `name` is the file name that the receiving app sees. */
  photos: { path: string; name: string }[]
}

export interface SharingService {
  /**
   * Opens Android's share sheet, and resolves when the owner chooses an app or cancels. That app
   * can read copies of the photos until removeSharedCopies is called.
   */
  shareContent(content: SharedContent): Promise<void>
  removeSharedCopies(): Promise<void>
}
