import type { AppPage } from "./app-page";

/** Types `text` into the inline editor of the figure with `testId`, and submits it. */
export async function submitFigure(app: AppPage, testId: string, text: string) {
  await app.tapElements(testId);
  await app.fillField(`${testId}-input`, text);
  await app.tapElements("report-edit-save");
}
