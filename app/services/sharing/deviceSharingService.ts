import { nanoid } from "nanoid"
import RNFS from "react-native-fs"
import Share from "react-native-share"

import { convertPathToUri } from "@/services/fileStore/filePaths"
import { removeFile } from "@/services/fileStore/fileRemoval"

import type { SharedContent, SharingService } from "./SharingService"

/** The only directory that res/xml/share_download_paths.xml lets the file provider serve. */
const SHARED_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`

async function shareContent({ subject, message, photos }: SharedContent): Promise<void> {
  // A read grant applies to a URI, so an app that received one share must not find another's there.
  const directory = `${SHARED_DIRECTORY}/${nanoid()}`
  await RNFS.mkdir(directory)
  await Promise.all(photos.map(({ path, name }) => RNFS.copyFile(path, `${directory}/${name}`)))
  const urls = photos.map(({ name }) => convertPathToUri(`${directory}/${name}`))
  // The library sends `urls` as ACTION_SEND_MULTIPLE, which fewer apps accept.
  const attachments = urls.length > 1 ? { urls } : { url: urls.at(0) }
  await Share.open({ subject, message, ...attachments, failOnCancel: false })
}

export const deviceSharingService: SharingService = {
  shareContent,
  removeSharedCopies: () => removeFile(SHARED_DIRECTORY),
}
