import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { NativeModulePropertyShape } from '@react-native/codegen/lib/CodegenSchema.js';
import { FlowParser } from '@react-native/codegen/lib/parsers/flow/parser.js';
import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser.js';
import type { Platform } from '../../dev/phone/cli';
import { APP_DIR, ROOT_DIR } from '../../dev/phone/paths';

interface Manifest {
  dependencies: Record<string, string>;
  codegenConfig?: { jsSrcsDir: string; libraries?: { jsSrcsDir: string }[] };
}

export interface SpecMethod {
  name: string;
  optional?: boolean;
  /** It neither returns anything nor calls back, so doing nothing is a faithful stand-in. */
  givesNothing?: boolean;
}

const SPEC_FILE = /(^|\/)Native\w+\.[jt]s$/;
const MODULE_NAME = /TurboModuleRegistry\.get(?:Enforcing)?<Spec>\(\s*['"](\w+)/;
const OTHER_PLATFORM = { android: /IOS\.[jt]s$/, ios: /Android\.[jt]s$/ };

function readManifest(folder: string): Manifest {
  return JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as Manifest;
}

function listSpecFiles(library: string): string[] {
  const { codegenConfig } = readManifest(library);
  if (!codegenConfig) return [];
  return (codegenConfig.libraries ?? [codegenConfig]).flatMap(({ jsSrcsDir }) =>
    readdirSync(path.join(library, jsSrcsDir), { recursive: true, encoding: 'utf8' })
      .filter(file => SPEC_FILE.test(file))
      .map(file => path.join(library, jsSrcsDir, file))
  );
}

/**
 * The spec of each native module that the app or one of its libraries declares, by module name. It
 * is null for a module that only the other platform has.
 */
export function findSpecFiles(platform: Platform): Map<string, string | null> {
  const libraries = Object.keys(readManifest(APP_DIR).dependencies);
  const folders = [APP_DIR, ...libraries.map(name => path.join(ROOT_DIR, 'node_modules', name))];
  const specs = new Map<string, string | null>();
  for (const file of folders.flatMap(listSpecFiles)) {
    const name = MODULE_NAME.exec(readFileSync(file, 'utf8'))?.[1];
    if (name)
      specs.set(name, OTHER_PLATFORM[platform].test(file) ? (specs.get(name) ?? null) : file);
  }
  return specs;
}

function describe({ name, optional, typeAnnotation }: NativeModulePropertyShape): SpecMethod {
  const { params, returnTypeAnnotation } =
    typeAnnotation.type === 'NullableTypeAnnotation'
      ? typeAnnotation.typeAnnotation
      : typeAnnotation;
  const callsBack = params.some(param => param.typeAnnotation.type === 'FunctionTypeAnnotation');
  return {
    name,
    optional,
    givesNothing: returnTypeAnnotation.type === 'VoidTypeAnnotation' && !callsBack,
  };
}

/** Reads a spec with the parser that React Native's codegen uses. */
export function readSpec(file: string): SpecMethod[] {
  const parser = file.endsWith('.ts') ? new TypeScriptParser() : new FlowParser();
  return Object.values(parser.parseFile(file).modules).flatMap(module =>
    module.type === 'NativeModule' ? module.spec.methods.map(describe) : []
  );
}
