<resources>
  <string name="app_name">Cratewell</string>
</resources>