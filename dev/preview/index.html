<!doctype html>
<html lang="en" data-server-url="SERVER_URL">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Margenfox</title>
    <link rel="icon" href="/logo.svg" />
    <style>
      @font-face {
        font-family: Roboto;
        font-weight: 100 900;
        src: url('/roboto.woff2');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #64748b;
      }
      /* The transform keeps sheets and dialogs inside the phone's width too. */
      body {
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="BUNDLE_PATH"></script>
  </body>
</html>
