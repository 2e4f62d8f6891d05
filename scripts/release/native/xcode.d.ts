declare module 'xcode' {
  export interface XcodeObject {
    name?: string;
    path?: string;
    sourceTree?: string;
    buildSettings?: Record<string, string>;
  }

  export interface XcodeProject {
    parseSync(): XcodeProject;
    /** Objects by section and id. A key `<id>_comment` holds a string. */
    hash: {
      project: {
        objects: Record<string, Record<string, XcodeObject | string>>;
      };
    };
  }

  export function project(pbxprojPath: string): XcodeProject;
}
