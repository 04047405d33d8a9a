@import '../../global.css';

@font-face {
  font-family: Manrope-Medium;
  src: url('../../assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../assets/fonts/Manrope-ExtraBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

#app {
  display: flex;
  height: 100vh;
  flex-direction: column;
  overflow: hidden;
  background: var(--color-background);
}

#app * {
  scrollbar-width: none;
}

.pager {
  display: flex;
  height: 100%;
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
}

.pager > * {
  display: flex;
  flex: 0 0 100%;
  flex-direction: column;
  scroll-snap-align: start;
}

/* A mouse cannot swipe, so the pager has a button at each edge. */
.pager::scroll-button(*) {
  position: absolute;
  top: 0;
  width: 16px;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: transparent;
  font-size: 22px;
}

.pager:hover::scroll-button(*):enabled {
  color: var(--color-foreground);
  cursor: pointer;
}

.pager::scroll-button(left) {
  left: 0;
  content: '‹' / 'Previous page';
}

.pager::scroll-button(right) {
  right: 0;
  content: '›' / 'Next page';
}

.web-page {
  width: 100%;
  height: 100%;
}
