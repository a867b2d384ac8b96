const path = require('node:path');
const { compilerOptions } = require('./tsconfig.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', { alias, extensions: ['.ts', '.tsx', '.js', '.json'] }]],
};
