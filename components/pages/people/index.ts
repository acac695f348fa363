export { PeopleList } from "./PeopleList";
export { PersonDetails } from "./PersonDetails";
export { PersonEditor } from "./PersonEditor";
export { PersonForm } from "./PersonForm";
export { useGetAllUsersQuery } from "./services/api";
export { describeJob, getDisplayName } from "./userLabels";
