<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_ground">#F7F3EA</color>
    <!-- Android 7 has only white navigation buttons. -->
    <color name="navigation_bar">#17182A</color>
</resources>
