<!doctype html>
<meta charset="utf-8" />
<meta
  name="viewport"
  content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
/>
<title>Bobbin</title>
<link rel="icon" href="data:," />
<link rel="stylesheet" href="/preview.css" />
<style>
  @font-face {
    font-family: Fredoka-SemiBold;
    src: url('/assets/assets/fonts/Fredoka-SemiBold.ttf');
  }
  @font-face {
    font-family: PatrickHand-Regular;
    src: url('/assets/assets/fonts/PatrickHand-Regular.ttf');
  }
  /* Inter, when installed, stands in for the first family of react-native-web's system font stack. */
  @font-face {
    font-family: -apple-system;
    font-weight: 400;
    src: local('Inter-Regular');
  }
  @font-face {
    font-family: -apple-system;
    font-weight: 500;
    src: local('Inter-Medium');
  }
  @font-face {
    font-family: -apple-system;
    font-weight: 600;
    src: local('Inter-SemiBold');
  }
  @font-face {
    font-family: -apple-system;
    font-weight: 700;
    src: local('Inter-Bold');
  }
  html,
  body,
  #root {
    height: 100%;
    overflow: hidden;
  }
  #root {
    display: flex;
  }
  /* As on a phone, a drag or a long press does not select text. */
  body {
    user-select: none;
  }
</style>
<div id="root"></div>
<script src="/vendor/canvaskit.js"></script>
<script>
  // `/?dev` loads the slower development build, with React's warnings.
  const isDev = new URLSearchParams(location.search).has('dev');
  const bundle = document.createElement('script');
  bundle.src = `/dev/preview/index.bundle?platform=web&dev=${isDev}&minify=false&unstable_transformProfile=hermes-stable`;
  bundle.onerror = async () => {
    const { message } = await (await fetch(bundle.src)).json();
    document.body.textContent = message;
    throw new Error(message);
  };
  document.head.append(bundle);
</script>
