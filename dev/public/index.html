<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /*
       * A phone keeps the layout of a covered screen, while the web stack sets display: none on it.
       * FlashList would then measure rows of height 0, load every page and lose its scroll offset.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores `thumbColor` on a switch that is on, and paints its own teal. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* react-native-safe-area-context reads the insets from the padding of this element. */
      div[style*='safe-area-inset-top'] {
        padding-top: var(--top-inset, 0) !important;
        padding-bottom: var(--bottom-inset, 0) !important;
      }
      /* The app draws its own focus border. */
      input:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
