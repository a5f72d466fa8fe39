export const searches = {
  "title": "Saved searches",
  "count_one": "{{count, number}} search",
  "count_other": "{{count, number}} searches",
  "save": "Save search",
  "saveShort": "Save search",
  "saved": "Saved “{{name}}”",
  "savedOn": "Saved {{date}}",
  "name": "Name",
  "namePlaceholder": "Heifer bulls",
  "nameError": "Enter a name of 1 to {{maxLength}} characters.",
  "allBulls": "All bulls",
  "bullUnit_one": "bull",
  "bullUnit_other": "bulls",
  "rename": "Rename",
  "renameTitle": "Rename search",
  "actions": "Rename or delete {{name}}",
  "deleted": "Deleted “{{name}}”",
  "missingTraits": {
    "note": "No longer in catalog: {{traits}}",
    "title": "Search without it?",
    "message": "The catalog no longer has {{traits}}. The rest of “{{name}}” still works, but may list bulls that it used to leave out.",
    "confirm": "Apply the rest"
  },
  "empty": {
    "title": "No saved searches yet",
    "message": "Filter the bulls and tap Save search. One tap runs it again on every new catalog.",
    "action": "Browse bulls"
  }
} as const;
