@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

body {
  display: flex;
  height: 100vh;
  margin: 0;
  overflow: clip;
}
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  overflow: clip;
}
/* Yoga lets text shrink below its longest word. */
:where(#phone [dir='auto']) {
  min-width: 0;
}
/* Yoga does not shrink an item by default. */
#phone svg {
  flex-shrink: 0;
}
/* A multiline input grows with its text on a phone. */
#phone textarea {
  field-sizing: content;
}
/*
 * On a phone, a covered screen or an unselected tab keeps its layout and is not drawn. Without a
 * layout, FlashList measures each cell as 0 high and mounts them all.
 */
#phone [aria-hidden][style*='display: none'],
#phone [style*='z-index: -1'] > [aria-hidden] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
#panel {
  display: none;
}

/* In a wide window, the app sits in a phone frame beside the panel. */
@media (min-width: 760px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dfe4ea;
  }
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 56px);
    border: solid #14202a;
    border-width: 20px 12px;
    border-radius: 36px;
  }
  #panel {
    display: block;
    width: 300px;
    max-height: 96vh;
    overflow-y: auto;
    font: 13px/20px Inter-Regular;
    color: #14202a;
  }
  #panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px 8px;
    min-width: 0;
    margin: 0 0 10px;
    padding: 8px 12px 12px;
    border: 0;
    border-radius: 12px;
    background: #fff;
  }
  #panel legend {
    float: left;
    width: 100%;
    padding: 0;
    font-family: Inter-SemiBold;
  }
  #panel p,
  #panel textarea,
  #panel input[type='text'] {
    box-sizing: border-box;
    width: 100%;
    margin: 0;
    overflow-wrap: anywhere;
  }
}
