export interface Camera {
  /**
   * Takes a silent front-camera photo. Resolves with the path of a temporary, upright JPEG of at
   * most 1 MB. Callers run one capture at a time.
   */
  capturePhoto(): Promise<string>
}
