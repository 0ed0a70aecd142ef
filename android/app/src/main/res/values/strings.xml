<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Children Routine</string>
    <string name="title_activity_main">Children Routine</string>
    <string name="package_name">org.childrenroutine.app</string>
    <string name="custom_url_scheme">org.childrenroutine.app</string>
</resources>
