export { ExportList } from "./ExportList";
export { IntegrationsMenuRow } from "./IntegrationsMenuRow";
