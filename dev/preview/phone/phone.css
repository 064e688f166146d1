/* An iframe has no safe-area insets, so whatever measures them is given those of the frame. */
.framed [style*='safe-area-inset-top'] {
  padding-top: 48px !important;
  padding-bottom: 24px !important;
}

.banner,
.system-dialog {
  box-sizing: border-box;
  border: 1px solid light-dark(#0000001a, #ffffff1f);
  background: light-dark(#fff, #2c2f36);
  color: light-dark(#16181d, #f5f6f8);
  box-shadow: 0 8px 28px #0004;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      opacity: 0.6;
    }
  }
}

.banner {
  --top: env(safe-area-inset-top);
  position: fixed;
  right: 8px;
  z-index: 100000;
  display: flex;
  flex-wrap: wrap;
  border-radius: 16px;
  font-size: 13px;
  line-height: 17px;
  animation: banner-in 200ms ease-out;

  .framed & {
    --top: 48px;
  }

  /* Beside the back button, which is all that the sign-in screens have in their header. */
  &.sms {
    --icon: #2fb350;
    top: calc(var(--top) + 6px);
    left: 60px;
  }

  /* Under the header. */
  &.notification {
    --icon: #0369a1;
    top: calc(var(--top) + 68px);
    left: 8px;
  }
}

.banner-content {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  min-width: 0;
  padding: 8px 0 8px 10px;
  text-align: start;
}

.banner-buttons {
  display: flex;
  flex-basis: 100%;
  gap: 4px;
  padding: 0 10px 6px 44px;
  font-weight: 600;

  > * {
    padding: 6px 8px;
  }

  input {
    flex: 1;
    min-width: 0;
  }
}

.banner-icon {
  display: grid;
  flex: 0 0 32px;
  height: 32px;
  place-items: center;
  border-radius: 8px;
  background: var(--icon);
}

.banner-text {
  min-width: 0;

  > * {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  b {
    font-family: Inter-SemiBold;
    -webkit-line-clamp: 1;
  }
}

.banner .banner-dismiss {
  flex: 0 0 44px;
  font-size: 20px;
}

@keyframes banner-in {
  from {
    transform: translateY(-12px);
  }
}

.system-dialog {
  width: 288px;
  padding: 20px 0 0;
  border-radius: 20px;
  outline: 0;
  font-size: 15px;

  &::backdrop {
    background: #0007;
  }

  h2,
  p {
    margin: 0 20px 12px;
    text-align: center;
  }

  h2 {
    font: 17px/22px Inter-SemiBold;
  }

  h3,
  p {
    color: light-dark(#555b66, #b9bec8);
    font-size: 13px;
    white-space: pre-wrap;
  }

  h3 {
    margin: 12px 20px 0;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 44px;
    padding: 0 20px;
  }

  input {
    width: 20px;
    height: 20px;
  }

  footer {
    display: flex;
    margin-top: 16px;
    border-top: inherit;

    button {
      flex: 1;
      height: 48px;
      color: light-dark(#0a62d0, #7ab8ff);
      font: 16px Inter-Medium;
    }
  }
}
