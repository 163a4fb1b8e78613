import { ExportScreen } from "../../screens/import/ExportScreen";
import { ImportJobScreen } from "../../screens/import/ImportJobScreen";
import { ImportScreen } from "../../screens/import/ImportScreen";

export const importRoutes = [
  { name: "Import", component: ImportScreen, path: "import" },
  { name: "ImportJob", component: ImportJobScreen, path: "import/:jobId" },
  { name: "Export", component: ExportScreen, path: "export" },
];
