/** Joins the parts that are present into one line: "North Yard · Due today". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
