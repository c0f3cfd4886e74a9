import type { Database } from "../database/Database";
import type { ProjectService } from "../projects/ProjectService";
import type { ItemService } from "./ItemService";

const EXAMPLE_ITEMS = [
  { text: "Hello %{Name},", color: 5 },
  { text: "Thanks for your order. It ships on %{date +3b}.", color: 4 },
  { text: "Sorry that it took so long.", color: 2, selected: false },
  { text: "Best regards", color: 5 },
  { text: "Tip: press and hold an item to copy, move or delete it.", selected: false },
];

interface ExampleDependencies {
  database: Database;
  projects: ProjectService;
  items: ItemService;
}

/** Creates an ordinary project with sample items, and returns its id. */
export function createExampleProject({
  database,
  projects,
  items,
}: ExampleDependencies): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const projectId = await projects.insertProject(transaction, "Example reply", {
      delimiter: "\\n\\n",
    });
    await items.appendItems(transaction, projectId, EXAMPLE_ITEMS);
    return projectId;
  });
}
