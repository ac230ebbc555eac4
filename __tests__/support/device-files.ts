export async function readFileText({ files }, uri) {
  return new TextDecoder().decode(await files.readBytes(uri));
}

/** Opens a file that contains `content` with the app, as another app would. */
export function openFileWithApp({ files, incomingFiles }, content) {
  incomingFiles.openFile(files.addFile("call.json", content).uri);
}

/** Makes the document picker return a file that contains `content`. */
export function setPickedFile({ files }, fileName, content) {
  files.nextPickedFile = files.addFile(fileName, content);
}
