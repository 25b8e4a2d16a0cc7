export * from "./openingHoursSchema";
