import type { AppPage } from "./app-page";

/** Opens a file that contains `text` with the running app, as another app would. */
export function openFileWithApp({ page }: AppPage, text: string) {
  return page.evaluate((content) => {
    const { files, incomingFiles } = window.doorleaf;
    incomingFiles.openFile(files.addFile("call.json", content).uri);
  }, text);
}
