<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_ground">#17182A</color>
</resources>
