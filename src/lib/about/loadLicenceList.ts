export interface LicenceNotice {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** An index into `LicenceList.texts`. */
  textIndex: number;
}

export interface LicenceList {
  ocrModels: LicenceNotice;
  countryNames: LicenceNotice;
  app: LicenceNotice[];
  server: LicenceNotice[];
  texts: string[];
}

/** `npm run licences` generates the file. It is required lazily, so startup does not evaluate it. */
export function loadLicenceList(): LicenceList {
  return require('./licenceList.json') as LicenceList;
}
