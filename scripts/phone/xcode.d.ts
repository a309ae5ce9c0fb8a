declare module 'xcode' {
  /** A section maps ids to objects, and `<id>_comment` to the text beside each id. */
  type Section = Record<string, Record<string, unknown> | string>;

  interface Project {
    parseSync(): {hash: {project: {objects: Record<string, Section>}}};
  }

  export function project(path: string): Project;
}
