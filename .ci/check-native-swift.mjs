// Usage: check-native-swift.mjs PARSER_DIRECTORY FILE...
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const [parserDirectory, ...filePaths] = process.argv.slice(2);
const loadPackage = createRequire(`${parserDirectory}/`);
const Parser = loadPackage('tree-sitter');
const parser = new Parser();
parser.setLanguage(loadPackage('tree-sitter-swift'));

function findInnermostError(node) {
  const child = node.children.find((candidate) => candidate.hasError);
  return child ? findInnermostError(child) : node;
}

for (const filePath of filePaths) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const { row } = findInnermostError(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}: syntax error`);
    process.exitCode = 1;
  }
}
