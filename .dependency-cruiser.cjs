const { readdirSync } = require("node:fs");

/** A directory imports only from those before it, so no cycle can form. */
const DIRECTORY_ORDERS = {
  "packages/core/src": `common database settings templates records plans projects items images
    dictionary search recovery selections history drafts output editor warehouse import backup session sync
    account lock providers ai translate preview speech`,
  "apps/server/src": `common database storage mail admission http lifecycle health accounts sync
    media providers audio`,
  "apps/mobile/src": "adapters theme lib hooks components features app",
  "apps/mobile/src/features": `plans drafts backup sync account lock projects dictionary images output
    recovery editor history ai speech preview translate warehouse search items import home settings shell`,
};

function createOrderRules([root, order]) {
  const names = order.split(/\s+/);
  const unlistedEntry = readdirSync(root, { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && !names.includes(entry.name),
  );
  if (unlistedEntry) throw new Error(`Add ${root}/${unlistedEntry.name} to DIRECTORY_ORDERS`);
  // An import through the app's `@/` alias is matched by its specifier.
  const targetRoot = root.replace("apps/mobile/src", "(apps/mobile/src|@)");
  return names.map((name, index) => ({
    name: "directory-order",
    severity: "error",
    from: { path: `^${root}/${name}/` },
    to: {
      path: `^${targetRoot}/`,
      pathNot: `^${targetRoot}/(${names.slice(0, index + 1).join("|")})/`,
    },
  }));
}

module.exports = {
  forbidden: Object.entries(DIRECTORY_ORDERS).flatMap(createOrderRules),
  options: { exclude: "node_modules|\\.test\\.ts$", tsPreCompilationDeps: true },
};
