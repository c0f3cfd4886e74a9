import type { Services } from "@joinery/core/createServices";
import { ItemEditor } from "@joinery/core/editor/ItemEditor";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { openSheet } from "@/components/sheet/sheetStore";
import { ItemEditorSheet } from "./components/ItemEditorSheet";
import { ItemReaderSheet } from "./components/ItemReaderSheet";

/** Opens `item` for editing or, in a read-only project, for reading. */
export function openItem({ projectCatalog, createItemDraft }: Services, item: ProjectItem): void {
  const project = projectCatalog.getProject(item.projectId);
  openSheet(
    projectCatalog.store.getState().entriesById.get(project.id)?.isReadOnly ? (
      <ItemReaderSheet project={project} item={item} />
    ) : (
      <ItemEditorSheet project={project} editor={new ItemEditor(createItemDraft, item)} />
    ),
  );
}

/** Throws `PaywallError` for a read-only project. */
export function openNewItem(
  { projectCatalog, createItemDraft }: Services,
  projectId: string,
  color = 0,
): void {
  projectCatalog.assertProjectEditable(projectId);
  const editor = new ItemEditor(createItemDraft, { projectId, text: "", color });
  openSheet(<ItemEditorSheet project={projectCatalog.getProject(projectId)} editor={editor} />);
}
