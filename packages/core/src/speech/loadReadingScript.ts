import { UserError } from "../common/UserError";
import type { DictionaryService } from "../dictionary/DictionaryService";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { PreviewDocument } from "../preview/previewDocument";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { ReadingScript } from "./ReadingScript";

export interface ScriptDependencies {
  planPolicy: PlanPolicy;
  projectCatalog: ProjectCatalog;
  dictionary: DictionaryService;
}

/** Throws unless the plan allows read-aloud, the project is visible and there is text to speak. */
export async function loadReadingScript(
  { planPolicy, projectCatalog, dictionary }: ScriptDependencies,
  previewDocument: PreviewDocument,
): Promise<ReadingScript> {
  planPolicy.assertPremium("readAloud");
  const entries = await dictionary.loadEntries();
  projectCatalog.getProject(previewDocument.projectId);
  const script = new ReadingScript(previewDocument, entries);
  if (script.sentences.length === 0) throw new UserError("There are no words to read aloud.");
  return script;
}
