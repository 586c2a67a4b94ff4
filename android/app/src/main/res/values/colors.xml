<resources>
    <color name="launch">#027a87</color>
    <color name="icon_top">#027a87</color>
    <color name="icon_bottom">#055083</color>
</resources>
