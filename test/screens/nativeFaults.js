// What a browser forgives and the test renderer lets through, but a phone crashes on or ignores.

const TEXT_HOSTS = ['Text', 'TextInput'];
const BROWSER_STYLE = /^(overflow[XY]|cursor|touchAction|scrollPadding\w*|animation\w+):|^position: (sticky|fixed)/;

function faultsOf({ type, props, children }) {
  const { accessibilityLabel = '', accessibilityState = {}, style } = props;
  const rules = [style].flat(Infinity).flatMap((part) => Object.entries(part || {}).map((rule) => rule.join(': ')));
  return [
    ...(children ?? []).filter((child) => typeof child === 'string' && !TEXT_HOSTS.includes(type)),
    ...rules.filter((rule) => BROWSER_STYLE.test(rule) || /NaN|Infinity/.test(rule)),
    ...Object.entries(accessibilityState).filter(([, value]) => typeof (value ?? false) !== 'boolean'),
    ...[accessibilityLabel, props['aria-label'] ?? ''].filter((label) => typeof label !== 'string'),
  ].map((fault) => `"${fault}" in a ${type}`);
}

/** In a tree from `toJSON`: text outside Text, browsers' styles, sizes that are no number, and mistyped labels and states. */
export const nativeFaults = (tree) =>
  [tree]
    .flat()
    .filter((node) => node?.type)
    .flatMap((node) => [...faultsOf(node), ...nativeFaults(node.children)]);
