export * from "./formatHours";
export * from "./linkSchedule";
export * from "./nextBoundary";
export * from "./openingHoursSchema";
export * from "./openingStatus";
export { getWeekday, parseTimeOfDay, resolveTimeZone } from "./weekClock";
