import { Dimensions, type TextProps } from 'react-native';

interface DeviceEmulation {
  topInset?: number;
  bottomInset?: number;
  fontScale?: number;
}

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the `Text` above the element. */
function getTextProps(element: HTMLElement): TextProps | null {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (let owner = fiber?.return; owner; owner = owner.return) {
    const props = owner.memoizedProps;
    if (props && ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props)) return props;
  }
  return null;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  element.dataset.scaled = 'true';
  const props = getTextProps(element);
  if (props?.allowFontScaling === false) return;
  const scale = Math.min(fontScale, props?.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>(':is([dir=auto], [dir=auto] > span, input):not([data-scaled])')
      .forEach((element) => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}

/** Gives the preview the safe area and the text size that the screenshot run has stored. */
export function emulateDevice(): void {
  const emulation: DeviceEmulation = JSON.parse(localStorage.getItem('deviceEmulation') ?? '{}');
  const { topInset = 0, bottomInset = 0, fontScale = 1 } = emulation;
  document.documentElement.style.setProperty('--top-inset', `${topInset}px`);
  document.documentElement.style.setProperty('--bottom-inset', `${bottomInset}px`);
  if (fontScale !== 1) emulateFontScale(fontScale);
}
