// Usage: node print-syntax-errors.js <grammar name> < source
// Prints the one-based line number of each syntax error as a JSON array.
const { readFileSync } = require('node:fs');

const { Language, Parser } = require('web-tree-sitter');

/** @param {import('web-tree-sitter').Node} node */
function listErrorLines(node) {
  if (!node.hasError) return [];
  const childLines = node.children.flatMap(listErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

async function printSyntaxErrors(grammarName, source) {
  await Parser.init();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  console.log(JSON.stringify(listErrorLines(parser.parse(source).rootNode)));
}

printSyntaxErrors(process.argv[2], readFileSync(0, 'utf8'));
