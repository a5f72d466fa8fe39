/** Requires a translation to have exactly the keys of its English resource. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
