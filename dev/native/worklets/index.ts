// A static check of all code that runs on the UI thread.

import { join, relative } from 'node:path';

import ts from 'typescript';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { checkAnimatedProps } from './animatedProps';
import { createTargetResolver } from './callTargets';
import { WORKLET_RULES } from './rules';
import { isWorklet, listDescendants, runsOnUiThread } from './syntax';

export interface WorkletReport {
  workletCount: number;
  /** Each is `path:line: message`. */
  problems: string[];
}

function createAppProgram(rootNames?: string[]): ts.Program {
  const configFile = ts.readJsonConfigFile(
    join(MOBILE_DIRECTORY, 'tsconfig.json'),
    path => ts.sys.readFile(path)
  );
  const { fileNames, options } = ts.parseJsonSourceFileConfigFileContent(
    configFile,
    ts.sys,
    MOBILE_DIRECTORY
  );
  return ts.createProgram(rootNames ?? fileNames, options);
}

function formatProblem(node: ts.Node, message: string): string {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${relative(ROOT_DIRECTORY, file.fileName)}:${line + 1}: ${message}`;
}

/** Checks `rootNames` and what they import: by default, the whole app. */
export function checkWorklets(rootNames?: string[]): WorkletReport {
  const program = createAppProgram(rootNames);
  const checker = program.getTypeChecker();
  const nodes = program
    .getSourceFiles()
    .filter(file => !file.fileName.includes('/node_modules/'))
    .flatMap(listDescendants);
  const resolveTargets = createTargetResolver(nodes, checker);
  const worklets = nodes
    .filter(isWorklet)
    .filter(({ parent }) => !runsOnUiThread(parent));

  const problems = nodes.flatMap(node =>
    checkAnimatedProps(node, checker).map(message =>
      formatProblem(node, message)
    )
  );
  for (const worklet of worklets) {
    for (const node of listDescendants(worklet)) {
      for (const checkRule of WORKLET_RULES) {
        const message = checkRule(node, { checker, resolveTargets, worklet });
        if (message !== null) problems.push(formatProblem(node, message));
      }
    }
  }
  return { workletCount: worklets.length, problems };
}
