#include "DistrhoUI.hpp"

#include <X11/Xlib.h>
#include <algorithm>

START_NAMESPACE_DISTRHO

// The whole window is a horizontal slider for Level. The right button doubles the window's size.
class TestWindow : public UI {
  enum { TRACK_COLOR = 0x202020, FILL_COLOR = 0xFF8000 };

  Display *display = XOpenDisplay(nullptr);
  ::Window window;
  float level = 0;

public:
  TestWindow() : UI(DISTRHO_UI_DEFAULT_WIDTH, DISTRHO_UI_DEFAULT_HEIGHT) {
    const ::Window parent = isEmbed() ? getParentWindowHandle() : DefaultRootWindow(display);
    window = XCreateSimpleWindow(display, parent, 0, 0, getWidth(), getHeight(), 0, 0, TRACK_COLOR);
    XSelectInput(display, window, ExposureMask | ButtonPressMask | ButtonReleaseMask | Button1MotionMask);
    XMapWindow(display, window);
    XSync(display, False);
  }

  ~TestWindow() override { XCloseDisplay(display); }

protected:
  uintptr_t getNativeWindowHandle() const noexcept override { return window; }

  void parameterChanged(uint32_t index, float value) override {
    if (index == PARAMETER_LEVEL) {
      level = value;
      drawSlider();
    }
  }

  void programLoaded(uint32_t) override {}
  void stateChanged(const char *, const char *) override {}

  void sizeChanged(uint width, uint height) override {
    UI::sizeChanged(width, height);
    XResizeWindow(display, window, width, height);
  }

  void uiIdle() override {
    while (XPending(display) > 0) {
      XEvent event;
      XNextEvent(display, &event);
      if (event.type == ButtonPress && event.xbutton.button == Button3) {
        setSize(2 * DISTRHO_UI_DEFAULT_WIDTH, 2 * DISTRHO_UI_DEFAULT_HEIGHT);
      } else if (event.type == ButtonPress && event.xbutton.button == Button1) {
        editParameter(PARAMETER_LEVEL, true);
        moveSlider(event.xbutton.x);
      } else if (event.type == MotionNotify) {
        moveSlider(event.xmotion.x);
      } else if (event.type == ButtonRelease && event.xbutton.button == Button1) {
        editParameter(PARAMETER_LEVEL, false);
      }
      drawSlider();
    }
  }

private:
  void moveSlider(int x) {
    level = std::clamp(static_cast<float>(x) / getWidth(), 0.0f, 1.0f);
    setParameterValue(PARAMETER_LEVEL, level);
  }

  void drawSlider() {
    const GC context = DefaultGC(display, DefaultScreen(display));
    const int fillWidth = level * getWidth();
    XSetForeground(display, context, FILL_COLOR);
    XFillRectangle(display, window, context, 0, 0, fillWidth, getHeight());
    XSetForeground(display, context, TRACK_COLOR);
    XFillRectangle(display, window, context, fillWidth, 0, getWidth() - fillWidth, getHeight());
    XFlush(display);
  }
};

UI *createUI() { return new TestWindow(); }

END_NAMESPACE_DISTRHO
