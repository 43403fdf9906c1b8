<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Midrail preview</title>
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
      /* Inter, where installed, is the closest match to the phones' system fonts. Icons set theirs inline. */
      body [dir='auto'],
      body svg text,
      body input,
      body textarea,
      body select {
        font-family: Inter, system-ui, sans-serif;
      }
      /* react-native-web ignores a switch's thumbColor while it is on. */
      body div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      /* A phone's multiline input grows with its text. */
      body textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
