<resources>
  <color name="colorPrimary">#1F3A89</color>
</resources>
