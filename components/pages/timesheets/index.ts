export { AddEntry } from "./editor/AddEntry";
export { EditEntry } from "./editor/EditEntry";
export { EntryActions } from "./EntryActions";
export { canDecideTime } from "./permissions";
export { Timesheets } from "./Timesheets";
export { TimesheetsMenuRow } from "./TimesheetsMenuRow";
export { PersonTimesheet } from "./week/PersonTimesheet";
