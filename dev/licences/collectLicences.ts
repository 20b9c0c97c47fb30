import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenceList, LicenceNotice } from '../../src/lib/about/loadLicenceList';
import { REPOSITORY_DIRECTORY } from '../backend/directories';

interface PackageManifest {
  license?: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Joins the hard-wrapped lines of each paragraph, so that a narrow screen can wrap them. */
function readParagraphs(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function findPackageDirectory(workspaceDirectory: string, name: string): string {
  const nestedDirectory = path.join(workspaceDirectory, 'node_modules', name);
  const hoistedDirectory = path.join(REPOSITORY_DIRECTORY, 'node_modules', name);
  return existsSync(nestedDirectory) ? nestedDirectory : hoistedDirectory;
}

/** Lists the direct production dependencies of the app and the functions, and the bundled data. */
export function collectLicences(): LicenceList {
  const texts: string[] = [];

  function createNotice(name: string, licence: string, text: string): LicenceNotice {
    if (!texts.includes(text)) texts.push(text);
    return { name, licence, textIndex: texts.indexOf(text) };
  }

  function listDependencyNotices(workspaceDirectory: string): LicenceNotice[] {
    return Object.keys(readManifest(workspaceDirectory).dependencies).map((name) => {
      const directory = findPackageDirectory(workspaceDirectory, name);
      const { license } = readManifest(directory);
      if (!license) throw new Error(`Package ${name} has no license field`);
      const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
      const text = fileName
        ? readParagraphs(path.join(directory, fileName))
        : `https://spdx.org/licenses/${license}.html`;
      return createNotice(name, license, text);
    });
  }

  const readAttribution = (fileName: string) => readParagraphs(path.join(__dirname, fileName));
  return {
    ocrModels: createNotice('PaddleOCR', 'Apache-2.0', readAttribution('paddleocr.txt')),
    countryNames: createNotice('Unicode CLDR', 'Unicode-3.0', readAttribution('unicode-cldr.txt')),
    app: listDependencyNotices(REPOSITORY_DIRECTORY),
    server: listDependencyNotices(path.join(REPOSITORY_DIRECTORY, 'functions')),
    texts,
  };
}
