<resources>
  <color name="background">#0E1014</color>
  <color name="accent">#FF7A33</color>
</resources>
