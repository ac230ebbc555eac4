import type { FakeFiles } from "@/dev/fakes/fake-files";
import type { PickedFile } from "@/types/adapters/files";

/** Opens the browser's file chooser and copies the chosen file into `files`. */
export async function pickBrowserFile(files: FakeFiles): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? files.addFile(file.name, new Uint8Array(await file.arrayBuffer())) : null;
}
