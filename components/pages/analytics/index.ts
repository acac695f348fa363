export { Analytics } from "./Analytics";
export { BilledTicketList } from "./rows/BilledTicketList";
export { LateArrivalList } from "./rows/LateArrivalList";
export { PeriodPhotoList } from "./rows/PeriodPhotoList";
export { WorkerHoursList } from "./rows/WorkerHoursList";
