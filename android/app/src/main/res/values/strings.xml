<resources>
  <string name="app_name" translatable="false">Emberwise</string>
</resources>
