<resources>
    <color name="page">#EFF3F6</color>
    <color name="primary">#0066B2</color>
</resources>
