// A phone's large text, in a browser. react-native-web ignores the props that limit a text's growth and always reports a
// `fontScale` of 1, so both go through React's own records of the page.

/** Runs in the page. Gives a function that undoes it. */
async function scaleText(root, scale) {
  function* componentsAbove(node) {
    const key = Object.keys(node).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = node[key]?.return; fiber; fiber = fiber.return) yield fiber;
  }

  function scaleOf(node) {
    for (const { memoizedProps: props } of componentsAbove(node)) {
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return Math.min(scale, props.maxFontSizeMultiplier);
    }
    return scale;
  }

  function setFontScale(fontScale) {
    for (const fiber of new Set([...root.querySelectorAll('*')].flatMap((node) => [...componentsAbove(node)]))) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale) hook.queue?.dispatch((size) => ({ ...size, fontScale }));
      }
    }
    return new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }

  await setFontScale(scale);
  const texts = [...root.querySelectorAll('*')].filter((node) => node.textContent || 'value' in node);
  const sizes = texts.map((node) => {
    const style = getComputedStyle(node);
    const grown = (name) => [name, `${parseFloat(style[name]) * scaleOf(node)}px`];
    return Object.fromEntries(['fontSize', 'lineHeight'].filter((name) => style[name] !== 'normal').map(grown));
  });
  const changes = texts.map((node, place) => node.animate([sizes[place]], { fill: 'forwards' }));
  return () => {
    changes.forEach((change) => change.cancel());
    return setFontScale(1);
  };
}

/** Does `work` with the text in `scope` at 200%. */
export async function withLargeText(scope, work) {
  const undo = await scope.evaluateHandle(scaleText, 2);
  return work().finally(() => undo.evaluate((run) => run()));
}
