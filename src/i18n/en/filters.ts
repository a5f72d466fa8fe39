export const filters = {
  "title": "Filter",
  "button_one": "Filter, {{count, number}} active",
  "button_other": "Filter, {{count, number}} active",
  "clearFilters": "Clear filters",
  "breeds": "Breeds",
  "ranges": "Ranges",
  "rangesHint": "Pick a trait to set its limits.",
  "traitCount_one": "{{count, number}} trait",
  "traitCount_other": "{{count, number}} traits",
  "onHand": {
    "title": "Only bulls on hand",
    "subtitle_one": "{{count, number}} bull has straws in your tanks",
    "subtitle_other": "{{count, number}} bulls have straws in your tanks",
    "none": "No catalog bull is in your tanks yet",
    "summary": "On hand"
  },
  "bounds": {
    "min": "Min",
    "max": "Max"
  },
  "boundLabels": {
    "min": "Minimum {{trait}}",
    "max": "Maximum {{trait}}"
  },
  "anyValue": "Any",
  "topOfBreed": "Top of breed",
  "removeRange": "Remove {{trait}}",
  "histogram": "Values run from {{min}} to {{max}}",
  "noValues": "No bull of the chosen breeds has this trait.",
  "between": "{{min}} to {{max}}",
  "inTopPercent": "top {{percentile}}%",
  "errors": {
    "invalidNumber": "Enter a number, like -1.2",
    "minExceedsMax": "Minimum must not exceed maximum",
    "tooNarrow": "No listed value fits between these limits. Use fewer decimals."
  },
  "apply": "Apply",
  "applyCount_one": "Apply · {{count, number}} bull",
  "applyCount_other": "Apply · {{count, number}} bulls",
  "missingValues_one": "{{count, number}} bull left out for lacking a value",
  "missingValues_other": "{{count, number}} bulls left out for lacking a value",
  "noMatches": {
    "message": "This filter rules out the most: {{criterion}}",
    "remove": "Remove it",
    "removeCount_one": "Remove it · {{count, number}} bull",
    "removeCount_other": "Remove it · {{count, number}} bulls"
  },
  "units": {
    "title": "Units",
    "names": {
      "us": "US",
      "metric": "Metric"
    },
    "hints": {
      "us": "Pounds, inches and miles.",
      "metric": "Kilograms, centimeters and kilometers. Dollar indexes and percentiles stay the same."
    }
  },
  "unitSymbols": {
    "lb/day": "lb/day",
    "kg/day": "kg/day",
    "in": "in",
    "sq in": "sq in",
    "Mcal/month": "Mcal/month"
  }
} as const;
