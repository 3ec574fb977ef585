<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fixlane</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Lato-Bold;
        src: url('../../src/assets/fonts/Lato-Bold.ttf');
      }
      @font-face {
        font-family: Lato-Black;
        src: url('../../src/assets/fonts/Lato-Black.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
