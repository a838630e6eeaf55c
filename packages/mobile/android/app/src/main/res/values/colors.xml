<resources>
    <color name="stage">#05060A</color>
    <color name="accent">#FFB23E</color>
</resources>
