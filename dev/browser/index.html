<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Fovea</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #161311;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      ::selection {
        background: #8d786566;
      }
      #root :focus-visible:not(input, textarea),
      [role='dialog'] :focus-visible:not(input) {
        outline: 2px solid #c1692f;
        outline-offset: -2px;
      }
      /* A disabled button would swallow the mouse release that ends a slider's drag. */
      button:disabled,
      button:disabled * {
        pointer-events: none !important;
      }
      input {
        text-overflow: ellipsis;
      }
      .shell {
        flex: 1;
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
        background: #2b2521;
        color: #f5eee7;
        font:
          14px system-ui,
          sans-serif;
      }
      .shell iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #0d0b0a;
        border-radius: 32px;
        box-shadow: 0 24px 60px #0008;
      }
      .shell aside {
        display: grid;
        gap: 12px;
        width: 220px;
      }
      .shell h1 {
        margin: 0;
        font-size: 18px;
      }
      .shell label {
        display: grid;
        gap: 4px;
      }
      .shell p {
        margin: 0;
        color: #b8aa9d;
      }
      .shell :is(select, button) {
        padding: 8px;
        border: 1px solid #8d7865;
        border-radius: 8px;
        background: #211c19;
        color: inherit;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
