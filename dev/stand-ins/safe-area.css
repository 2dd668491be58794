.system-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  pointer-events: none;
  &.top {
    top: 0;
  }
  &.bottom {
    bottom: 0;
  }
  &::after {
    content: '';
    border-radius: 16px;
    background: #111718;
  }
}

.iphone {
  .top::after {
    width: 112px;
    height: 30px;
  }
  .bottom::after {
    width: 134px;
    height: 5px;
  }
}

.android {
  .top::after {
    width: 12px;
    height: 12px;
  }
  .bottom {
    background: #11171866;
  }
  .bottom::after {
    width: 14px;
    height: 14px;
    background: #fff;
    box-shadow:
      -88px 0 #fff,
      88px 0 #fff;
  }
}
